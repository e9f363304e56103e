/** A sample's page is on this server, whose address can change between starts, so only its path is stored. */
export const SAMPLE_PAGE = '/sample';

export const productLink = (publicUrl: string, productUrl: string): string =>
  productUrl.startsWith('/') ? publicUrl + productUrl : productUrl;
