import { Component, type ReactNode } from "react";
import { ScrollView } from "react-native";

import { createStyles } from "@/theme";

import { ErrorState } from "./EmptyState";

interface ErrorBoundaryProps {
  /** Further ways out, shown under "Try again". */
  actions?: ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorFallback onRetry={() => this.setState({ hasError: false })}>
        {this.props.actions}
      </ErrorFallback>
    );
  }
}

function ErrorFallback(props: { onRetry: () => void; children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <ErrorState {...props} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  page: { backgroundColor: colors.surface },
  content: { flexGrow: 1, padding: spacing.gutter },
}));
