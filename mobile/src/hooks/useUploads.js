import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Intent } from '../api/intent';
import { UPLOADING, uploadMedia } from '../api/media';
import { preparePhoto } from '../services/picking';
import { uniqueKey } from '../device/uniqueKey';

/** Uploads picked files one after another. One that fails stays in `pending`, to retry. */
export function useUploads(onUploaded, prepare = preparePhoto) {
  const [pending, setPending] = useState([]);
  const dismiss = ({ key }) =>
    setPending((all) => all.filter((upload) => upload.key !== key));
  const change = ({ key }, fields) =>
    setPending((all) =>
      all.map((upload) =>
        upload.key === key ? { ...upload, ...fields } : upload,
      ),
    );

  const { mutate: start } = useMutation({
    ...UPLOADING,
    scope: { id: 'upload' },
    onMutate: (upload) => change(upload, { progress: 0, error: null }),
    mutationFn: async (upload) =>
      uploadMedia(await prepare(upload.asset), upload.intent, (progress) =>
        change(upload, { progress }),
      ),
    onError: (error, upload) => change(upload, { error }),
    onSuccess(media, upload) {
      dismiss(upload);
      onUploaded(media);
    },
  });

  function add(assets) {
    const uploads = assets.map((asset) => ({
      key: uniqueKey(),
      asset,
      intent: new Intent(),
      progress: 0,
    }));
    // A file that can never upload makes way for her next choice.
    setPending((all) => [
      ...all.filter(({ error }) => !error || error.isOutage),
      ...uploads,
    ]);
    uploads.forEach((upload) => start(upload));
  }

  return { pending, add, retry: start, dismiss };
}
