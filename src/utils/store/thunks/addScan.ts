import type { SourceType } from '../../../../core/api/scans';
import { FailureError, type Failure } from '../../api/failure';
import { files } from '../../device/files';
import { photos } from '../../device/photos';
import { pictureName } from '../cache/pictureName';
import { pictureKept } from '../slices/pictures';
import { scanAdded } from '../slices/scans';
import type { Thunk } from '../thunk';
import type { ScanRecord } from '../types';

export type ScanInput = { sourceType: Exclude<SourceType, 'share_url'>; uri: string } | { link: string };

/** Adds a pending scan to the history, with a durable copy of its photo. `waitsFor` is why it cannot start yet. */
export const addScan =
  (id: string, input: ScanInput, waitsFor: Failure | null = null): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const record: ScanRecord = {
      id,
      status: 'pending',
      errorCode: waitsFor?.code ?? null,
      resetAt: waitsFor?.resetAt,
      sourceType: 'link' in input ? 'share_url' : input.sourceType,
      sourceUrl: 'link' in input ? input.link : null,
      createdAt: new Date().toISOString(),
      photo: null,
      itemCount: 0,
      revision: -1,
      sent: false,
      inHistory: true,
    };
    const { userId } = getState().app;
    if (!userId) throw new FailureError('unauthorized');
    if ('uri' in input) {
      const { uri: temporary, width, height } = await photos.downscale(input.uri);
      const name = pictureName(userId, 'scan', id);
      const uri = await files.copy(temporary, name).catch((cause: unknown) => {
        throw new FailureError('storage_full', { cause });
      });
      if (getState().app.userId !== userId) throw new FailureError('unauthorized');
      record.photo = { width, height };
      dispatch(pictureKept({ name, uri }));
    }
    dispatch(scanAdded(record));
  };
