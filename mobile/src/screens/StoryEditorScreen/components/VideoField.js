import { FieldFrame, useField } from '../../../components/form';
import { UploadProgress } from '../../../components/form/UploadProgress';
import { useFieldUploads } from '../../../components/form/useFieldUploads';
import { Button } from '../../../components/ui';
import { usePicker } from '../../../hooks/usePicker';
import { pickFromLibrary, prepareVideo } from '../../../services/picking';

export function VideoField() {
  const { value, onChange, ...frame } = useField('videoId', 'Video (optional)');
  const uploads = useFieldUploads(
    'videoId',
    ({ id }) => onChange(id),
    prepareVideo,
  );
  const pickWith = usePicker('videoId', uploads.add);
  const choose = () => pickWith(() => pickFromLibrary(1, 'videos'));
  return (
    <FieldFrame
      {...frame}
      hint={
        value
          ? 'A video is attached.'
          : 'Up to 10 MB. An H.264 MP4 plays everywhere.'
      }
    >
      <UploadProgress uploads={uploads} />
      <Button
        compact
        writes
        icon="videocam-outline"
        label={value ? 'Remove video' : 'Choose a video'}
        onPress={value ? () => onChange('') : choose}
      />
    </FieldFrame>
  );
}
