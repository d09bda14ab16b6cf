import {Children, Fragment} from 'react';
import {Divider} from 'react-native-paper';
import Card from './Card';

export default function ListCard({children, ...cardProps}) {
  return (
    <Card isPadded={false} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
