/// <reference lib="dom" />
import { useEffect, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { isShopRedirect } from '../../../core/api/outside';
import { siteOf } from '../../utils/format/labels';
import { Action } from '../controls/Action';
import { EmptyState } from '../feedback/EmptyState';
import { isDeadStatus, type WebPageProps } from './webPageProps';

/**
 * Most shops refuse to be shown in a frame, and a browser does not tell the page when one does. So only the
 * server's own pages are framed, and a shop opens in a new tab.
 */
export function WebPage({ url, onProgress, onDead }: WebPageProps): ReactElement {
  const ours = url.startsWith(`${location.origin}/`) && !isShopRedirect(url);

  useEffect(() => {
    if (!ours) return onProgress(1);
    // A frame does not report its status either.
    fetch(url).then(({ status }) => (isDeadStatus(status) ? onDead() : onProgress(1)), onDead);
  }, [url, ours, onProgress, onDead]);

  if (ours) return <iframe title="Product page" src={url} style={{ flex: 1, border: 0 }} />;
  return (
    <EmptyState
      icon="storefront-outline"
      title={`Continue to ${isShopRedirect(url) ? 'the shop' : siteOf(url)}`}
      detail="On a phone the shop opens here. In this demo it opens in a new tab."
    >
      <Action icon="open-in-new" label="Open the shop" onPress={() => Linking.openURL(url)} />
    </EmptyState>
  );
}
