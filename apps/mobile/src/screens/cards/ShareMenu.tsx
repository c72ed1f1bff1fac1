import { cardName, sharePath, storyPath, type CardFace } from '@hansojeol/design/card';
import AtSign from 'lucide-react-native/icons/at-sign';
import Camera from 'lucide-react-native/icons/camera';
import Link from 'lucide-react-native/icons/link';
import { DecisionSheet } from '../../components/DecisionSheet';
import { Menu } from '../../components/Menu';
import { notify } from '../../components/notify';
import { openLink } from '../../components/openLink';
import { postOnXUrl } from '../../device/sharing';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { syncNow } from '../../store/actions/sync';
import { selectUnsentSignatures } from '../../store/selectors/account';

interface Props {
  cardId: string;
  face: CardFace;
  onClose(): void;
}

function AwaitingServer({ onClose }: Pick<Props, 'onClose'>) {
  const dispatch = useAppDispatch();
  const isBusy = useAppSelector(({ status }) => status.sync === 'running');
  return (
    <DecisionSheet
      title="공유할 준비를 하고 있어요"
      explanation="카드와 사인이 서버에 저장되면 바로 공유할 수 있어요. 인터넷 연결이 필요해요."
      cancelLabel="나중에"
      confirm={{ label: '다시 시도하기', isBusy, onPress: () => dispatch(syncNow()) }}
      onClose={onClose}
    />
  );
}

export function ShareMenu({ cardId, face, onClose }: Props) {
  const { backend, sharing } = useServices();
  const share = useAppSelector(state => state.study.tables.share.get(cardId));
  const isUploading = useAppSelector(state =>
    selectUnsentSignatures(state).some(([id]) => id === cardId),
  );
  if (!share || isUploading) return <AwaitingServer onClose={onClose} />;

  const link = backend.urlOf(sharePath(share));
  const storyImage = backend.urlOf(storyPath(share));
  const boast = `「${face.title}」 ${cardName(face)}를 받았어요! #한소절`;

  function shareStory() {
    notify('스토리 이미지를 준비하고 있어요.');
    sharing
      .shareStory(storyImage)
      .catch(() =>
        notify('스토리 이미지를 받지 못했어요. 연결을 확인해 주세요.', { isFailure: true }),
      );
  }

  function copyLink() {
    sharing.copy(link);
    notify('링크를 복사했어요.');
  }

  const items = [
    { glyph: AtSign, title: 'X에 올리기', onPress: () => openLink(postOnXUrl(boast, link)) },
    { glyph: Camera, title: '인스타그램 스토리', onPress: shareStory },
    { glyph: Link, title: '링크 복사하기', onPress: copyLink },
  ];
  return <Menu title="카드 공유하기" items={items} onClose={onClose} />;
}
