import { Children } from 'react';
import { Grid } from './Grid';
import { useLayout } from './hooks/useLayout';

const PADDING_AND_ICON_WIDTH = 52;

/** Lays Buttons side by side, or stacks them where a label would break inside a word. */
export function ButtonRow({ inset, children }) {
  const { getLongestWordWidth } = useLayout();
  const labels = Children.toArray(children).map((button) => button.props.label);
  return (
    <Grid
      maxColumnCount={labels.length}
      minColumnWidth={getLongestWordWidth(labels, 'button') + PADDING_AND_ICON_WIDTH}
      inset={inset}
    >
      {children}
    </Grid>
  );
}
