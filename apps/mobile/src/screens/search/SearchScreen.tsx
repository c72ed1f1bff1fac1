import { querySchema } from '@hansojeol/study';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { Keyboard, ScrollView, View, type TextInput } from 'react-native';
import { OfflineBanner } from '../../components/Banner';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { NewSongs } from '../../components/NewSongs';
import { TabScreen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { faultIn } from '../../lib/faultIn';
import { rememberSearch } from '../../store/actions/searches';
import { RecentSearches } from './RecentSearches';
import { SEARCH_NEEDS_CONNECTION, SearchResults } from './SearchResults';

export function SearchScreen() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(state => state.status.isOnline);
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [wasSubmitted, setSubmitted] = useState(false);
  // The field is uncontrolled, so filling it with a recent search means making a new one.
  const [filled, setFilled] = useState({ text: '', times: 0 });
  const query = typed.trim();
  const fault = faultIn(querySchema, query);

  function type(text: string) {
    setTyped(text);
    setSubmitted(false);
  }

  function submit() {
    setSubmitted(true);
    if (!fault) dispatch(rememberSearch(query));
  }

  function clear() {
    input.current?.clear();
    input.current?.focus();
    type('');
  }

  function repeat(text: string) {
    Keyboard.dismiss();
    setFilled({ text, times: filled.times + 1 });
    type(text);
    dispatch(rememberSearch(text));
  }

  return (
    <TabScreen title="노래 찾기">
      <View className="px-4 pb-2">
        <Field
          key={filled.times}
          ref={input}
          hidesLabel
          label="노래 검색"
          placeholder="제목, 아티스트, 노래방 번호"
          enterKeyHint="search"
          defaultValue={filled.text}
          error={query || wasSubmitted ? fault : undefined}
          onChangeText={type}
          onSubmitEditing={submit}
          before={<Icon glyph={Search} size={20} tone="faint" />}
          after={
            typed !== '' && (
              <IconButton glyph={X} label="검색어 지우기" tone="faint" onPress={clear} />
            )
          }
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerClassName="grow pb-4"
      >
        {!isOnline && fault !== undefined && <OfflineBanner detail={SEARCH_NEEDS_CONNECTION} />}
        <RecentSearches typed={query} onPick={repeat} />
        {query === '' && <NewSongs />}
        {!fault && <SearchResults query={query} onOpen={submit} />}
      </ScrollView>
    </TabScreen>
  );
}
