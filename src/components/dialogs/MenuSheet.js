import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

/** Calls onClose with the pressed item, or with null when dismissed. */
export function MenuSheet({ title, items, onClose }) {
  return (
    <Sheet title={title} onDismiss={() => onClose(null)}>
      <ListCard>
        {items.map((item, index) => (
          <ListRow
            key={index}
            icon={item.icon}
            tone={item.isDestructive ? 'fail' : null}
            title={item.label}
            titleColor={item.isDestructive ? 'fail' : 'text'}
            subtitle={item.description}
            isSelected={item.isSelected}
            trailing={item.isSelected === undefined ? null : undefined}
            onPress={() => onClose(item)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
