import { useMutation } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { api, prepareUpload } from '../../api';
import { Button } from '../../kit/Button';
import { FileButton } from '../../kit/FileButton';
import { Problem } from '../../kit/Problem';
import { Artwork, artworkUrl } from '../../kit/SongLabel';
import type { DetailProps } from './DetailsStep';

export function ArtworkField({ details: { artworkId }, set }: DetailProps) {
  const upload = useMutation({
    mutationFn: (image: File) =>
      parseResponse(api.artwork.$post({}, prepareUpload('artwork', image))),
    onSuccess: ({ id }) => set({ artworkId: id }),
  });

  return (
    <fieldset className="field">
      <legend>앨범 이미지</legend>
      <div className="inline">
        <Artwork url={artworkUrl(artworkId)} />
        <FileButton accept="image/*" busy={upload.isPending} onPick={upload.mutate}>
          이미지 고르기
        </FileButton>
        {artworkId && (
          <Button look="text" onClick={() => set({ artworkId: null })}>
            빼기
          </Button>
        )}
      </div>
      <Problem error={upload.error} />
    </fieldset>
  );
}
