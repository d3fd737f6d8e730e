import { t } from '@flagfall/rules/i18n/translate.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';

export function Stars({ rating, size = 16 }) {
  return (
    <Row accessible role="img" aria-label={t('components.rating.stars', { rating })} gap={0}>
      {[1, 2, 3, 4, 5].map((star) => (
        <Icon key={star} name={star <= Math.round(rating) ? 'star' : 'star-outline'} size={size} />
      ))}
    </Row>
  );
}
