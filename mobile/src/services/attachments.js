// A message's photo uploads here and not in its screen, so that she can send it and leave.
import { create } from 'zustand';
import { Intent } from '../api/intent';
import { uploadMedia } from '../api/media';
import { uniqueKey } from '../device/uniqueKey';
import { reviseDraft, useDrafts } from '../stores/live';
import { resetAtSignOut } from '../stores/session';
import { preparePhoto } from './picking';

/** Uploads that are running or have failed, by key. */
const useAttachments = resetAtSignOut(create(() => ({})));

/** A key outlasts a reload, but its file does not. */
const INTERRUPTED = {
  key: 'interrupted',
  asset: {},
  error: new Error('The photo had not finished uploading. Choose it again.'),
};

const change = (key, fields) =>
  useAttachments.setState((all) =>
    all[key] ? { [key]: { ...all[key], ...fields } } : all,
  );

export function forgetUpload(key) {
  const { [key]: _, ...rest } = useAttachments.getState();
  useAttachments.setState(rest, true);
}

export const useUpload = (key) =>
  useAttachments((all) => (key ? (all[key] ?? INTERRUPTED) : null));

async function transfer({ key, asset, intent, conversationId }) {
  const { url } = await uploadMedia(
    await preparePhoto(asset),
    intent,
    (progress) => change(key, { progress }),
  );
  if (useDrafts.getState()[conversationId]?.uploadKey === key)
    reviseDraft(conversationId, { photoUrl: url, uploadKey: null });
  return url;
}

export function startUpload(upload) {
  const result = transfer(upload);
  change(upload.key, { result, progress: 0, error: null });
  result.then(
    () => forgetUpload(upload.key),
    (error) => change(upload.key, { error }),
  );
  return result;
}

/** Resolves to the photo's address, trying again if it had failed. */
export async function finishUpload(key) {
  const upload = useAttachments.getState()[key];
  if (!upload) throw INTERRUPTED.error;
  return upload.error ? startUpload(upload) : upload.result;
}

export function detach(conversationId) {
  const { uploadKey } = useDrafts.getState()[conversationId] ?? {};
  reviseDraft(conversationId, { photoUrl: null, uploadKey: null });
  forgetUpload(uploadKey);
}

/** Makes `asset` the photo of a conversation's draft. */
export function attach(conversationId, asset) {
  const key = uniqueKey();
  const upload = { key, asset, conversationId, intent: new Intent() };
  detach(conversationId);
  useAttachments.setState({ [key]: upload });
  startUpload(upload);
  reviseDraft(conversationId, { uploadKey: key });
}
