import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  closeSheet,
  expectNoText,
  expectText,
  openSong,
  press,
  renderApp,
} from './support/app';

test('a long press marks a word without opening the sheet', async () => {
  await renderApp();
  await openSong();
  fireEvent(screen.getByLabelText('夢'), 'longPress');
  await advanceTime();
  expectText('이해도 90%');
  expectNoText('오류 제보');
});

test('with quick marking on, one tap marks a word', async () => {
  await renderApp();
  await openSong();
  await press('바로 담기', 'switch');
  await press('涙');
  expectText('이해도 90%');
});

test('unmarking a word can be undone', async () => {
  await renderApp({ markedLemmas: ['夢', '涙'] });
  await openSong();
  fireEvent(screen.getByLabelText(/^涙/), 'longPress');
  await advanceTime();
  expectText('이해도 90%');

  await press('되돌리기');
  expectText('이해도 80%');
});

test('opening a sheet hides the current notice', async () => {
  await renderApp({ markedLemmas: ['夢', '涙'] });
  await openSong();
  fireEvent(screen.getByLabelText(/^涙/), 'longPress');
  await advanceTime();
  expectText(/단어장에서 뺐어요/);

  await press('約束');
  expectNoText(/단어장에서 뺐어요/);
});

test('the translation can be hidden', async () => {
  await renderApp();
  await openSong();
  expectText('꿈의 약속');

  await press('번역', 'switch');
  expectNoText('꿈의 약속');
});

test('furigana can be limited to the words being learned', async () => {
  await renderApp({ markedLemmas: ['夢'] });
  await openSong();
  await press('보기 설정');
  await press('배우는 단어만', 'radio');
  await closeSheet('보기 설정');
  expectText('ゆめ');
  expectNoText('やくそく');
});

test('the checklist marks every word of a level', async () => {
  await renderApp();
  await openSong();
  await press('단어 목록');
  await press('N5 모두 담기');
  await press('뒤로');
  expectText('이해도 60%');
});

test('a word report names the song and the lemma', async () => {
  const { backend } = await renderApp();
  await openSong();
  await press('約束');
  await press('오류 제보');
  await press(/뜻/);
  expect(backend.reports).toEqual([
    { songId: backend.analysed.id, lemma: '約束', fault: 'meaning' },
  ]);
});
