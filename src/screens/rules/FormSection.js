import {StyleSheet} from 'react-native';
import {Card, SectionTitle} from '../../components';
import {spacing} from '../../styles';

export default function FormSection({title, children}) {
  return (
    <Card style={styles.section}>
      {title && <SectionTitle title={title} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({section: {gap: spacing.lg}});
