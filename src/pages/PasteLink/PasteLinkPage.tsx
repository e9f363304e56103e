import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Action } from '../../components/controls/Action';
import { FailureDialog } from '../../components/overlays/FailureDialog';
import { Field } from '../../components/controls/Field';
import { Intro } from '../../components/layout/Intro';
import { useShowScan } from '../../components/navigation/useShowScan';
import { Page, PageBody } from '../../components/layout/Page';
import { SharePreview } from '../../components/scans/SharePreview';
import { TopBar } from '../../components/layout/TopBar';
import { useLinkPreview } from '../../components/scans/useLinkPreview';
import { useScanPicker } from '../../components/scans/useScanPicker';
import { visibleFailure } from '../../utils/format/failures';
import { useTask } from '../../utils/store/hooks';
import { analyseLink } from '../../utils/store/thunks/shares';

export function PasteLinkPage(): ReactElement {
  const [text, setText] = useState('');
  const { preview, loading, failure, load } = useLinkPreview(text);
  const analysis = useTask(analyseLink);
  const showScan = useShowScan();
  const { pick, dialog } = useScanPicker();

  const showPreview = () => {
    Keyboard.dismiss();
    load(text);
  };
  const analyse = async () => {
    const result = await analysis.run(text);
    if (result.ok) showScan(result.value);
  };

  return (
    <Page
      footer={
        preview ? (
          <Action label="Analyse" busy={analysis.busy} onPress={analyse} />
        ) : (
          <Action label="Preview" busy={loading} onPress={showPreview} />
        )
      }
    >
      <TopBar />
      <PageBody>
        <Intro
          title="Paste link"
          detail={
            preview
              ? null
              : 'Copy the link of a post on Instagram, TikTok, Pinterest, YouTube, X or Threads, or of a product that you want for less.'
          }
        />
        <Field
          label="Link"
          placeholder="https://"
          inputMode="url"
          returnKeyType="go"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          value={text}
          error={visibleFailure(failure)?.message}
          onChangeText={setText}
          onSubmitEditing={showPreview}
        />
        {(failure?.code === 'unreadable_url' || failure?.code === 'link_unavailable') && (
          <Action kind="outline" icon="image-outline" label="Pick a photo" onPress={() => pick('upload')} />
        )}
        {preview && <SharePreview uri={preview.image} />}
      </PageBody>
      {dialog}
      <FailureDialog failure={analysis.failure} onClose={analysis.reset} />
    </Page>
  );
}
