import assert from 'node:assert/strict';
import { profileSchema } from '../account.ts';
import { pagedListOf } from '../common.ts';
import { linkPreviewSchema, scanSummarySchema } from '../scans.ts';
import { has, idsOf, newId, type Cases } from './contract.ts';

const summaries = pagedListOf(scanSummarySchema);

export const scanCases: Cases = {
  async 'a scan that is sent twice is made once, and a held read ends with it'(api, backend) {
    const id = newId();
    assert.equal(await api.startScan(backend.photoForm(id)), id);
    assert.equal(await api.startScan(backend.photoForm(id)), id);
    const started = await api.read(id);
    assert.match(started.status, /pending|analysing/);

    const held = api.read(id, `?after=${started.revision}&wait=25`);
    await backend.finishScan(id, ['handbag', 'shirt', 'jeans'], []);
    assert.ok((await held).revision > started.revision);
    const { items } = await api.ok(summaries, 'GET /scans');
    assert.deepEqual(idsOf(items), [id]);
    has(items[0], { status: 'done', sourceType: 'upload', sourceUrl: null, itemCount: 3 });
    has(items[0], { name: 'Navy shirt and navy jeans', nextPiece: 'navy handbag' });
    await api.refused('not_found', `GET /scans/${newId()}`);
  },

  async 'the link in shared text is previewed and scanned'(api, { productPage }) {
    const url = `Love these ${productPage}`;
    has(await api.ok(linkPreviewSchema, 'POST /links/preview', { url }), { url: productPage });
    const id = await api.startScan({ id: newId(), url });
    has(await api.read(id), { sourceType: 'share_url', sourceUrl: productPage });
    await api.refused('unreadable_url', 'POST /links/preview', { url: 'Love these' });
    await api.refused('unreadable_url', 'POST /scans', { id: newId(), url: 'Love these' });
  },

  async 'starting or retrying needs a subscription and then consent, but a repeat needs neither'(
    api,
    backend,
  ) {
    const id = await api.startScan();
    await backend.failScan(id, 'timeout');
    await api.ok(profileSchema, 'PATCH /profile', { consent: false });
    await api.refused('consent_required', 'POST /scans', backend.photoForm(newId()));
    await api.refused('consent_required', `POST /scans/${id}/retry`);
    await api.lapse();
    await api.refused('subscription_required', 'POST /scans', backend.photoForm(newId()));
    await api.refused('subscription_required', `POST /scans/${id}/retry`);
    assert.equal(await api.startScan(backend.photoForm(id)), id);
  },

  async 'a retry restarts only a failed scan, and a cancel ends only an unfinished one'(api, backend) {
    const id = await api.startScan();
    const act = (action: string, scanId = id) => api.ok(scanSummarySchema, `POST /scans/${scanId}/${action}`);
    await backend.failScan(id, 'analysis_failed');
    const failed = await api.read(id);
    has(failed, { status: 'failed', errorCode: 'analysis_failed', itemCount: 0, items: [] });
    has(await act('cancel'), { status: 'failed', revision: failed.revision });

    const retried = await act('retry');
    assert.match(retried.status, /pending|analysing/);
    has(retried, { errorCode: null, revision: failed.revision + 1 });
    assert.deepEqual(await act('retry'), retried);

    const cancelled = await act('cancel');
    has(cancelled, { status: 'cancelled', itemCount: 0, revision: retried.revision + 1 });
    assert.deepEqual(await act('cancel'), cancelled);
    await api.refused('conflict', `POST /scans/${id}/retry`);

    const done = await api.scan();
    for (const action of ['cancel', 'retry'])
      has(await act(action, done.id), { status: 'done', revision: done.revision });
  },

  async 'a retry also restarts a scan that has run out of time'(api, backend) {
    const id = await api.startScan();
    const { revision } = await api.read(id);
    await backend.overrun(id);
    const retried = await api.ok(scanSummarySchema, `POST /scans/${id}/retry`);
    assert.match(retried.status, /pending|analysing/);
    assert.ok(retried.revision > revision);
    assert.deepEqual(await api.ok(scanSummarySchema, `POST /scans/${id}/retry`), retried);
  },

  async 'history comes newest first, in pages that a new scan does not shift'(api) {
    const [oldest, middle, newest] = [await api.startScan(), await api.startScan(), await api.startScan()];
    const first = await api.ok(summaries, 'GET /scans?limit=2');
    await api.startScan();
    const second = await api.ok(summaries, `GET /scans?limit=2&cursor=${first.nextCursor}`);
    assert.deepEqual(
      [idsOf(first.items), idsOf(second.items), second.nextCursor],
      [[newest, middle], [oldest], null],
    );
    assert.deepEqual(idsOf((await api.ok(summaries, `GET /scans?ids=${middle},${newId()}`)).items), [middle]);
    await api.refused('bad_request', 'GET /scans?cursor=nonsense');
  },
};
