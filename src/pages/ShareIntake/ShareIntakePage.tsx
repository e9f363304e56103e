import { useEffect, type ReactElement } from 'react';
import { Action } from '../../components/controls/Action';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FailureDialog } from '../../components/overlays/FailureDialog';
import { Intro } from '../../components/layout/Intro';
import { Loading } from '../../components/feedback/Loading';
import type { PageProps } from '../../components/navigation/routes';
import { useShowScan } from '../../components/navigation/useShowScan';
import { useNotice } from '../../components/feedback/Notices';
import { Page, PageBody } from '../../components/layout/Page';
import { SharePreview } from '../../components/scans/SharePreview';
import { TopBar } from '../../components/layout/TopBar';
import { useLinkPreview } from '../../components/scans/useLinkPreview';
import { useScanPicker } from '../../components/scans/useScanPicker';
import { siteOf } from '../../utils/format/labels';
import { useAppDispatch, useTask } from '../../utils/store/hooks';
import { shareArrived, shareDiscarded } from '../../utils/store/slices/app';
import { analyseShare, removeShare } from '../../utils/store/thunks/shares';

/** A newer share takes this page over, and starts it afresh. */
export function ShareIntakePage(props: PageProps<'ShareIntake'>): ReactElement {
  return <Intake key={props.route.params.share.id} {...props} />;
}

function Intake({ navigation, route }: PageProps<'ShareIntake'>): ReactElement {
  const { share } = route.params;
  const { id, link, text, imageUri } = share;
  const notify = useNotice();
  const dispatch = useAppDispatch();
  const { preview, failure, load } = useLinkPreview(text);
  const analysis = useTask(analyseShare);
  const showScan = useShowScan();
  const { pick, dialog } = useScanPicker();

  useEffect(() => {
    if (!imageUri) load(text);
  }, [imageUri, text, load]);

  // Nothing can come of an unreadable share, so it does not come back once something has taken its place.
  const unreadable = failure?.code === 'unreadable_url' || failure?.code === 'no_link';
  useEffect(() => {
    if (unreadable) return () => void dispatch(removeShare(id));
  }, [unreadable, dispatch, id]);

  // Going back, by button, gesture or Android's key, discards the share. Being led Home by the paywall does not.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type !== 'GO_BACK' && data.action.type !== 'POP') return;
        dispatch(shareDiscarded(share.id));
        if (unreadable) return;
        notify({
          message: 'Share discarded',
          undo: () => dispatch(shareArrived(share)),
          confirm: () => dispatch(removeShare(share.id)),
        });
      }),
    [navigation, dispatch, notify, share, unreadable],
  );

  const analyse = async () => {
    const result = await analysis.run(id);
    if (result.ok) showScan(result.value);
  };
  const pickInstead = async () => {
    if (await pick('upload')) dispatch(removeShare(id));
  };

  const picture = imageUri ?? preview?.image;
  const site = imageUri ? undefined : siteOf(preview?.url ?? link ?? '');
  return (
    <Page
      footer={
        <>
          {unreadable ? (
            <Action icon="image-outline" label="Pick a photo" onPress={pickInstead} />
          ) : (
            <Action label="Analyse" busy={analysis.busy} onPress={analyse} />
          )}
          <Action kind="text" label="Discard" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <TopBar />
      <PageBody>
        <Intro title={imageUri ? 'Shared photo' : 'Shared post'} detail={site && `From ${site}`} />
        {picture && <SharePreview uri={picture} />}
        {!picture && !failure && <Loading label="Reading the post" />}
        {unreadable && (
          <EmptyState
            icon="link-variant-off"
            title={failure.message}
            detail="A screenshot of the post works just as well."
          />
        )}
        {failure && !unreadable && (
          <EmptyState icon="image-off-outline" title="No preview yet" detail={failure.message}>
            <Action kind="outline" label="Try again" onPress={() => load(text)} />
            {failure.code === 'link_unavailable' && (
              <Action kind="text" label="Pick a photo" onPress={pickInstead} />
            )}
          </EmptyState>
        )}
      </PageBody>
      {dialog}
      <FailureDialog failure={analysis.failure} onClose={analysis.reset} />
    </Page>
  );
}
