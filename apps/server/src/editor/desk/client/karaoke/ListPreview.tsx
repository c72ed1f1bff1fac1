import { groupBy, mapValues } from 'es-toolkit';
import { useState } from 'react';
import type { PreviewRow } from '../../../../karaoke/previewImport';
import type { RowError } from '../../../../karaoke/readReleaseList';
import { Button } from '../kit/Button';
import { Choices } from '../kit/Choices';
import { Problem } from '../kit/Problem';
import { getRowGroup, isTaken, type Group, type RowDecisions } from './decisions';
import { ReleaseTable } from './ReleaseTable';
import { RowErrors } from './RowErrors';

const GROUP_NAMES: Record<Group, string> = {
  unsure: '확인할 곡',
  taken: '일본 곡',
  skipped: '다른 나라 곡',
};

interface Props {
  name: string;
  rows: PreviewRow[];
  errors: RowError[];
  call: { isPending: boolean; error: Error | null };
  onConfirm(decisions: RowDecisions): void;
}

export function ListPreview({ name, rows, errors, call, onConfirm }: Props) {
  const groups: Partial<Record<Group, PreviewRow[]>> = groupBy(rows, getRowGroup);
  const [group, setGroup] = useState<Group>(groups.unsure ? 'unsure' : 'taken');
  const [decisions, setDecisions] = useState<RowDecisions>({});
  const taken = rows.filter(row => isTaken(row, decisions)).length;

  return (
    <section className="stack" aria-label="미리 보기">
      {errors.length > 0 && <RowErrors errors={errors} />}
      <div className="list-tools">
        <Choices
          label={name}
          names={mapValues(GROUP_NAMES, (label, key) => `${label} ${groups[key]?.length ?? 0}`)}
          value={group}
          onChange={setGroup}
        />
        <Button
          look="filled"
          disabled={errors.length > 0 || taken === 0}
          busy={call.isPending}
          onClick={() => onConfirm(decisions)}
        >
          {taken}곡 가져오기
        </Button>
      </div>
      <Problem error={call.error} />
      <ReleaseTable rows={groups[group] ?? []} decisions={decisions} onChange={setDecisions} />
    </section>
  );
}
