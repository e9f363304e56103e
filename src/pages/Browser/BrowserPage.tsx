import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { isShopRedirect } from '../../../core/api/outside';
import { Action } from '../../components/controls/Action';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconAction } from '../../components/controls/IconAction';
import type { PageProps } from '../../components/navigation/routes';
import { Page, PageBody } from '../../components/layout/Page';
import { TopBar } from '../../components/layout/TopBar';
import { Type } from '../../components/layout/Type';
import { WebPage } from '../../components/browser/WebPage';
import { siteOf } from '../../utils/format/labels';
import { useAppSelector, useTask } from '../../utils/store/hooks';
import { selectOnline } from '../../utils/store/selectors';
import { checkAvailable } from '../../utils/store/thunks/products';
import { space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';

export function BrowserPage({ navigation, route }: PageProps<'Browser'>): ReactElement {
  const { productId, url, retailer, available } = route.params;
  const styles = useStyles();
  const online = useAppSelector(selectOnline);
  const [state, setState] = useState<'open' | 'delisted' | 'failed' | 'offline'>(
    available ? 'open' : 'delisted',
  );
  const [address, setAddress] = useState(url);
  const [progress, setProgress] = useState(0);
  // Without a connection, a page that fails says nothing about the product.
  const fail = useCallback(() => setState(online ? 'failed' : 'offline'), [online]);

  // The page loads meanwhile, since most products are still there.
  const { run: check } = useTask(checkAvailable);
  useEffect(() => {
    if (!productId) return;
    void check(productId).then((now) => {
      if (now.ok && now.value !== available) setState(now.value ? 'open' : 'delisted');
    });
  }, [check, productId, available]);

  const offline = state === 'offline';
  return (
    <Page>
      <TopBar title={retailer}>
        <IconAction
          icon="open-in-new"
          label="Open in your browser"
          onPress={() => Linking.openURL(address)}
        />
      </TopBar>
      <Type variant="fine" tone="quiet" centred numberOfLines={1} ellipsizeMode="head" style={styles.site}>
        {isShopRedirect(address) ? retailer : siteOf(address)}
      </Type>
      <View style={styles.track}>
        {state === 'open' && progress < 1 && (
          <View style={[styles.bar, { width: `${Math.max(progress, 0.1) * 100}%` }]} />
        )}
      </View>
      {state === 'open' ? (
        <WebPage url={url} onProgress={setProgress} onNavigate={setAddress} onDead={fail} />
      ) : (
        <PageBody>
          <EmptyState
            icon={offline || !productId ? 'cloud-off-outline' : 'tag-off-outline'}
            title={
              offline
                ? "You're offline"
                : productId
                  ? 'This product may no longer be available'
                  : "Couldn't open this page"
            }
            detail={
              state !== 'delisted'
                ? `The page at ${retailer} didn't load.`
                : `It has sold out or left ${retailer}.`
            }
          >
            <Action
              kind="outline"
              label={state !== 'delisted' ? 'Try again' : 'Open anyway'}
              onPress={() => setState('open')}
            />
            <Action kind="text" label="Keep browsing" onPress={() => navigation.goBack()} />
          </EmptyState>
        </PageBody>
      )}
    </Page>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    site: { marginTop: -space.l, marginHorizontal: 60, paddingBottom: space.xs, pointerEvents: 'none' },
    track: { height: 2, borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colours.rule },
    bar: { height: 2, backgroundColor: colours.accent },
  }),
);
