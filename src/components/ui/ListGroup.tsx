import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { Divider } from "./Divider";

type Props = { children: ReactNode };

/** A card of a few rows with dividers between them. Long lists use `ListCell`. */
export function ListGroup({ children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0 },
});
