import type { Figure } from '@core/attempt/participantText';

import { Icon } from './Icon';

export function FigureCard({ figures }: { figures: Figure[] }) {
  return (
    <ul className="figures">
      {figures.map(({ icon, value, label }) => (
        <li key={label}>
          {icon && (
            <span className="tile tone-primary">
              <Icon name={icon} />
            </span>
          )}
          <strong>{value}</strong> <span className="caption">{label}</span>
        </li>
      ))}
    </ul>
  );
}
