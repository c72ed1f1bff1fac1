import { WORD_FAULT_NAMES, WORD_FAULTS } from '@hansojeol/study';
import { useWordReport } from '../../../api/feedback';
import { Menu } from '../../../components/Menu';

interface Props {
  songId: string;
  lemma: string;
  onClose(): void;
}

export function ReportMenu({ songId, lemma, onClose }: Props) {
  const report = useWordReport();
  const items = WORD_FAULTS.map(fault => ({
    title: WORD_FAULT_NAMES[fault],
    onPress: () => report.mutate({ songId, lemma, fault }),
  }));
  return <Menu title="무엇이 잘못됐나요?" items={items} onClose={onClose} />;
}
