import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../theme';

const LoadingMessage = ({ label, style }) => (
  <ActivityIndicator
    aria-label={label}
    size="large"
    color={colors.primary}
    style={[styles.spinner, style]}
  />
);

const styles = StyleSheet.create({
  spinner: { flex: 1, pointerEvents: 'none' },
});

export default LoadingMessage;
