import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Link from "lucide-react-native/icons/link";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  announce,
  Banner,
  Button,
  ErrorText,
  ListRow,
  showToast,
  Spinner,
  Text,
} from "@/components";
import { getSourceTitle } from "@/domain/sources/title";
import type { Source, SourceErrorCode } from "@/domain/sources/types";
import { saveAddressForLater } from "@/features/library/saveAddressForLater";
import { ServerUnreachableError } from "@/services/api/errors";
import { useAction } from "@/services/query/useAction";
import { isAddress, lookUpAddress } from "@/services/sources/lookUpAddress";
import { createStyles } from "@/theme";

/** With these codes the address may well have a feed, so "no readable feed" would mislead. */
const INCONCLUSIVE_CODES: SourceErrorCode[] = [
  "timeout",
  "rateLimited",
  "httpError",
  "forbidden",
  "optedOut",
];

export function useAddressLookup() {
  return useAction(
    ({ database, api }, input: string) => lookUpAddress(database, api.fetchResource, input),
    { onError: () => undefined },
  );
}

function LookupFailure({ code }: { code: SourceErrorCode }) {
  const { t } = useTranslation();
  const reason = t(`sources.errors.${code}`);
  if (INCONCLUSIVE_CODES.includes(code)) return <ErrorText message={reason} />;
  return (
    <>
      <ErrorText message={t("sources.errors.noFeed")} />
      <Text variant="metadata" tone="secondary">
        {code === "noFeed" ? t("onboarding.lookup.noFeedHint") : reason}
      </Text>
    </>
  );
}

function FollowedNotice({ source }: { source: Source }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = t("onboarding.lookup.followed", { title: getSourceTitle(source) });
  useEffect(() => announce(message), [message]);
  return (
    <Banner
      variant="info"
      icon={CircleCheck}
      message={message}
      actionLabel={t("onboarding.lookup.openSource")}
      onAction={() => navigation.navigate("SourceDetail", { sourceId: source.id })}
    />
  );
}

function VideoOffer({ url, onSaved }: { url: string; onSaved: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const save = useAction(async (services) => {
    await saveAddressForLater(services, url);
    showToast({ message: t("paper.shelves.readLater.added") });
    onSaved();
  });
  return (
    <View style={styles.offer}>
      <Banner variant="info" icon={CirclePlay} message={t("onboarding.lookup.video")} />
      <Button
        label={t("onboarding.lookup.readLater")}
        isLoading={save.isPending}
        onPress={() => save.mutate()}
      />
    </View>
  );
}

interface AddressLookupProps {
  text: string;
  lookup: ReturnType<typeof useAddressLookup>;
  onSubmit: () => void;
  onFinished: () => void;
}

/** Offers to look up typed text, and shows every outcome except the preview of a new source. */
export function AddressLookup({ text, lookup, onSubmit, onFinished }: AddressLookupProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: result, error, isPending } = lookup;
  if (result?.status === "followed") return <FollowedNotice source={result.source} />;
  if (result?.status === "video") return <VideoOffer url={result.url} onSaved={onFinished} />;

  const isUnreachable = error instanceof ServerUnreachableError;
  const hasFailed = error !== null || result?.status === "failed";
  const actionLabel = t(hasFailed ? "common.tryAgain" : "onboarding.lookup.action");
  return (
    <View style={styles.lookup}>
      {result?.status === "failed" && <LookupFailure code={result.code} />}
      {error && (
        <ErrorText message={t(isUnreachable ? "common.serverUnreachable" : "common.error.title")} />
      )}
      {isAddress(text) && (
        <ListRow
          icon={Link}
          title={isPending ? t("onboarding.lookup.pending") : actionLabel}
          subtitle={text}
          accessory={isPending ? <Spinner /> : undefined}
          onPress={isPending ? undefined : onSubmit}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  lookup: { gap: spacing.xs },
  offer: { gap: spacing.md },
}));
