import { useMutation } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import type { ComponentProps } from 'react';
import { useLocation } from 'wouter';
import { api } from '../api';
import { Button } from '../kit/Button';
import { Problem } from '../kit/Problem';

interface Props extends ComponentProps<typeof Button> {
  songId: string;
  /** The word to open the draft at. */
  lemma?: string;
}

/** Opens the song's draft, starting one if there is none. */
export function EditSongButton({ songId, lemma, ...button }: Props) {
  const [, navigate] = useLocation();
  const place = lemma ? `/words?${new URLSearchParams({ lemma })}` : '';
  const open = useMutation({
    mutationFn: () => parseResponse(api.songs[':id'].draft.$post({ param: { id: songId } })),
    onSuccess: ({ id }) => navigate(`/drafts/${id}${place}`),
  });

  return (
    <>
      <Problem error={open.error} />
      <Button {...button} busy={open.isPending} onClick={() => open.mutate()} />
    </>
  );
}
