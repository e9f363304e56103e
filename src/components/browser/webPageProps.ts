export interface WebPageProps {
  url: string;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
  onNavigate: (url: string) => void;
  /** The product's page is gone, or did not load. */
  onDead: () => void;
}

/** Not 403, 429 or 503: shops answer those with a "prove you are human" page, which the shopper can pass. */
export const isDeadStatus = (status: number): boolean => [404, 410, 500, 502, 504].includes(status);
