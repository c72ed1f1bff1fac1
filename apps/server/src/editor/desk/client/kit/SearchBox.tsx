import { MAX_QUERY_LENGTH } from '@hansojeol/study';
import { Icon } from './Icon';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
}

export const SearchBox = ({ label, value, onChange }: Props) => (
  <div className="search-box" role="search">
    <Icon name="search" />
    <input
      type="search"
      aria-label={label}
      placeholder={label}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus
      value={value}
      onChange={event => onChange(event.target.value)}
    />
  </div>
);
