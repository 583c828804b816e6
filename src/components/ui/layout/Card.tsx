import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Divider } from '../basics/Divider';
import { SectionHeader } from './SectionHeader';

interface ListCardProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  accessory?: ReactNode;
  className?: string;
}

interface CardProps extends ListCardProps {
  isFeatured?: boolean;
  isCompact?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Card({
  title,
  subtitle,
  accessory,
  isFeatured = false,
  isCompact = false,
  onPress,
  accessibilityLabel,
  className = '',
  children,
}: CardProps) {
  const cardClassName = `gap-3 rounded-card border ${isFeatured ? 'border-accentStroke' : 'border-outline'} ${isCompact ? 'p-card' : 'p-5'} ${className}`;
  const content = (
    <>
      {title ? <SectionHeader title={title} subtitle={subtitle} accessory={accessory} /> : null}
      {children}
    </>
  );
  if (!onPress) return <View className={cardClassName}>{content}</View>;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`active:opacity-70 ${cardClassName}`}
    >
      {content}
    </Pressable>
  );
}

/** A card whose children are rows, with a divider between each two. */
export function ListCard({ title, subtitle, accessory, className = '', children }: ListCardProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={`rounded-card border border-outline px-5 py-1.5 ${className}`}>
      {title ? (
        <View className="py-3.5">
          <SectionHeader title={title} subtitle={subtitle} accessory={accessory} />
        </View>
      ) : null}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 || title ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
