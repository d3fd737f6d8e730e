import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../constants/theme.js';

export function Icon({ name, size = 22, color = 'amber' }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
