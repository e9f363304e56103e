import { useCallback, useState } from 'react';
import type { LinkPreview } from '../../../core/api/scans';
import type { Failure } from '../../utils/api/failure';
import { useTask } from '../../utils/store/hooks';
import { previewLink } from '../../utils/store/thunks/shares';

interface LinkPreviewState {
  preview: LinkPreview | undefined;
  loading: boolean;
  failure: Failure | null;
  load: (text: string) => void;
}

/** The picture of the post in `text`, once `load` has been called for that same text. */
export function useLinkPreview(text: string): LinkPreviewState {
  const { run, busy, failure } = useTask(previewLink);
  const [asked, setAsked] = useState<string>();
  const [found, setFound] = useState<{ text: string; preview: LinkPreview }>();
  const load = useCallback(
    (wanted: string) => {
      setAsked(wanted);
      run(wanted).then((result) => result.ok && setFound({ text: wanted, preview: result.value }));
    },
    [run],
  );
  return {
    preview: found?.text === text ? found.preview : undefined,
    loading: busy,
    failure: asked === text ? failure : null,
    load,
  };
}
