import { parseResponse } from 'hono/client';
import { useLocation } from 'wouter';
import { api, prepareUpload } from '../../api';
import { Page } from '../../kit/Page';
import { pathTo } from '../steps';
import { useWarmAnalyser } from '../useWarmAnalyser';
import { LyricsForm } from './LyricsForm';

export function NewDraftPage() {
  const [, navigate] = useLocation();
  useWarmAnalyser();

  async function createDraft(lyrics: string | File) {
    const draft = await parseResponse(api.drafts.$post({}, prepareUpload('lyrics', lyrics)));
    navigate(pathTo(draft, 'details'), { replace: true });
  }

  return (
    <Page title="새 노래" about="가사에 해석과 시간이 들어 있으면 함께 가져와요.">
      <LyricsForm bringIn={createDraft} />
    </Page>
  );
}
