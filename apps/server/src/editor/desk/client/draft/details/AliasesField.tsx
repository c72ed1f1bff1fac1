import { union, without } from 'es-toolkit';
import { useState } from 'react';
import { DETAIL_LIMITS } from '../../../../drafts/wire';
import { Field } from '../../kit/Field';
import { Form } from '../../kit/Form';
import { Icon } from '../../kit/Icon';

interface Props {
  label: string;
  placeholder: string;
  value: string[];
  onChange(aliases: string[]): void;
}

export function AliasesField({ value, onChange, ...field }: Props) {
  const [typed, setTyped] = useState('');
  const isFull = value.length >= DETAIL_LIMITS.aliases;

  function add() {
    if (!typed.trim() || isFull) return;
    onChange(union(value, [typed.trim()]));
    setTyped('');
  }

  return (
    <Form onSubmit={add}>
      <Field
        {...field}
        lang="ja"
        error={typed && isFull ? `${DETAIL_LIMITS.aliases}개까지 넣을 수 있어요.` : undefined}
        maxLength={DETAIL_LIMITS.name}
        value={typed}
        onChange={setTyped}
        onBlur={add}
      >
        <ul className="aliases">
          {value.map(alias => (
            <li key={alias} className="tag" lang="ja">
              {alias}
              <button
                type="button"
                aria-label={`${alias} 지우기`}
                onClick={() => onChange(without(value, alias))}
              >
                <Icon name="close" />
              </button>
            </li>
          ))}
        </ul>
      </Field>
    </Form>
  );
}
