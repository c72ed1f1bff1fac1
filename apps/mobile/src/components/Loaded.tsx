import type { FetchStatus } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { messageOf, Unreachable } from '../api/backend';
import { useAppSelector } from '../hooks/useStore';
import { Banner, OfflineBanner } from './Banner';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; fetchStatus: FetchStatus; refetch(): void };
  /** What needs the connection, as a sentence. */
  offlineDetail: string;
  hasArtwork?: boolean;
  children(data: Data): ReactNode;
}

/** The loading, offline and error states of anything that is read from the server. */
export function Loaded<Data>({ query, offlineDetail, hasArtwork = true, children }: Props<Data>) {
  const { data, error, fetchStatus, refetch } = query;
  const isOnline = useAppSelector(state => state.status.isOnline);
  const isOffline = !isOnline || error instanceof Unreachable;
  const retry = { label: '다시 시도', onPress: refetch };
  const hasData = data !== undefined;

  function body() {
    if (hasData) return children(data);
    if (isOffline) {
      const hint = '열어 본 노래와 단어장, 복습은 지금도 쓸 수 있어요.';
      return <EmptyState glyph={CloudOff} title="연결을 기다리고 있어요" hint={hint} />;
    }
    if (!error || fetchStatus === 'fetching') return <Skeleton hasArtwork={hasArtwork} />;
    return (
      <EmptyState
        isError
        glyph={CircleAlert}
        title="불러오지 못했어요"
        hint={messageOf(error)}
        action={retry}
      />
    );
  }

  return (
    <>
      {isOffline && (
        <OfflineBanner detail={offlineDetail} onRetry={isOnline ? refetch : undefined} />
      )}
      {!isOffline && error && hasData && (
        <Banner glyph={CircleAlert} message="최신 목록을 불러오지 못했어요." action={retry} />
      )}
      {body()}
    </>
  );
}
