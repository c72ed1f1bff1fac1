import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be pressed: at least a thumb's size, and dimmed while it is held. */
export function Tappable({ className = '', ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={`min-h-target min-w-target active:opacity-60 ${className}`}
      {...props}
    />
  );
}
