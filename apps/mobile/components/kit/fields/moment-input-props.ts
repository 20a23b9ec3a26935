export interface MomentInputProps {
  label: string;
  mode: 'date' | 'datetime';
  value: Date | null;
  onChange: (value: Date | null) => void;
  invalid?: boolean;
}
