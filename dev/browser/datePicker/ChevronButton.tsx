import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { CSSProperties, ReactElement } from 'react';

const ICONS = { up: ChevronUp, down: ChevronDown, left: ChevronLeft, right: ChevronRight };

export const ROUND_BUTTON_STYLE: CSSProperties = {
  display: 'grid',
  placeItems: 'center',
  width: 40,
  height: 40,
  padding: 0,
  border: 0,
  borderRadius: 20,
  backgroundColor: 'transparent',
  color: 'inherit',
  font: 'inherit',
  cursor: 'pointer',
};

interface ChevronButtonProps {
  direction: keyof typeof ICONS;
  label: string;
  color: string;
  onPress: () => void;
}

export function ChevronButton({ direction, label, color, onPress }: ChevronButtonProps): ReactElement {
  const Icon = ICONS[direction];
  return (
    <button type="button" aria-label={label} style={ROUND_BUTTON_STYLE} onClick={onPress}>
      <Icon size={22} color={color} />
    </button>
  );
}
