import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { joinClasses } from '../joinClasses';

export function Divider({ className }: { className?: string }): ReactNode {
  return <View className={joinClasses('h-px bg-border', className)} />;
}

/** Groups its direct children in one card, with a divider between them. */
export function RowGroup({ children, className }: PropsWithChildren<{ className?: string }>): ReactNode {
  return (
    <View className={joinClasses('overflow-hidden rounded-card border border-border bg-card', className)}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider className="mx-3.5" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualized list. Consecutive items look like one `RowGroup`. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  // Android resets a removed border width to NaN, which invalidates the clip bounds of a recycled row.
  return (
    <View
      className={joinClasses(
        'overflow-hidden border-x border-border bg-card',
        isFirst ? 'rounded-t-card border-t' : 'border-t-0',
        isLast ? 'rounded-b-card border-b' : 'border-b-0',
      )}
    >
      {!isFirst && <Divider className="mx-3.5" />}
      {children}
    </View>
  );
}
