import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Menu, Text, Touchable, useMenu } from "@/components";
import { type DirectoryFilter, searchDirectory, TOPICS } from "@/domain/directory/directory";
import { createStyles, MIN_TARGET_SIZE } from "@/theme";

import { getCountryCodes, getCountryName } from "./directoryRows";
import { getLanguageName } from "./languageNames";

interface FilterMenuProps<Value> {
  field: "country" | "language" | "topic";
  values: Value[];
  value: Value | null | undefined;
  getLabel: (value: Value) => string;
  onChange: (value: Value | null) => void;
}

function FilterMenu<Value extends string>(props: FilterMenuProps<Value>) {
  const { field, values, value, getLabel, onChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { anchorRef, openMenu, menuProps } = useMenu();
  const label = t(`onboarding.filters.${field}.label`);
  const allLabel = t(`onboarding.filters.${field}.all`);
  const tone = value ? "accent" : "ink";
  return (
    <>
      <Touchable
        ref={anchorRef}
        aria-label={t("onboarding.filters.value", {
          label,
          value: value ? getLabel(value) : allLabel,
        })}
        aria-haspopup="menu"
        onPress={openMenu}
        style={styles.button}
      >
        <Text variant="control" tone={tone} style={styles.label}>
          {value ? getLabel(value) : label}
        </Text>
        <Icon icon={ChevronDown} size={15} tone={tone} />
      </Touchable>
      <Menu
        {...menuProps}
        label={label}
        items={[
          { label: allLabel, isSelected: !value, onPress: () => onChange(null) },
          ...values.map((option, index) => ({
            label: getLabel(option),
            isSelected: option === value,
            hasDividerAbove: index === 0,
            onPress: () => onChange(option),
          })),
        ]}
      />
    </>
  );
}

interface DirectoryFiltersProps {
  filter: DirectoryFilter;
  onChange: (filter: DirectoryFilter) => void;
}

/** Each menu offers only the values that leave a result under the other filters. */
export function DirectoryFilters({ filter, onChange }: DirectoryFiltersProps) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const getEntriesWithout = (field: keyof DirectoryFilter) =>
    searchDirectory({ ...filter, [field]: null });
  const countryCodes = getCountryCodes(getEntriesWithout("countryCode"), t, i18n.language);
  const topics = new Set(getEntriesWithout("topic").map((entry) => entry.topic));
  const languages = new Set(getEntriesWithout("language").map((entry) => entry.language));
  return (
    <View style={styles.filters}>
      <FilterMenu
        field="country"
        values={countryCodes.filter((code) => code !== null)}
        value={filter.countryCode}
        getLabel={(code) => getCountryName(code, t)}
        onChange={(countryCode) => onChange({ ...filter, countryCode })}
      />
      <FilterMenu
        field="language"
        values={[...languages].sort()}
        value={filter.language}
        getLabel={getLanguageName}
        onChange={(language) => onChange({ ...filter, language })}
      />
      <FilterMenu
        field="topic"
        values={TOPICS.filter((topic) => topics.has(topic))}
        value={filter.topic}
        getLabel={(topic) => t(`onboarding.topics.${topic}`)}
        onChange={(topic) => onChange({ ...filter, topic })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  filters: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.gutter,
    marginTop: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  button: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    borderRadius: radius.image,
  },
  label: { flexShrink: 1 },
}));
