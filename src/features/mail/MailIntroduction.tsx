import { View } from "react-native";

import { type IconComponent, Ornament, Text } from "@/components";
import { createStyles } from "@/theme";

interface MailIntroductionProps {
  icon: IconComponent;
  title: string;
  message: string;
}

export function MailIntroduction({ icon, title, message }: MailIntroductionProps) {
  const styles = useStyles();
  return (
    <View style={styles.introduction}>
      <Ornament icon={icon} />
      <Text variant="leadHeadline" headingLevel={2} isCentered style={styles.title}>
        {title}
      </Text>
      <Text variant="standfirst" tone="secondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  introduction: { gap: 6, paddingTop: spacing.sm },
  title: { marginTop: spacing.md },
}));
