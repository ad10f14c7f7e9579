import { composeEmail } from "@/components/deviceActions";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { useAppConfig } from "@/store/appConfig";

/** Without paid offers, the server's operator grants and extends the pro plan. */
export function OperatorContactRow({ title }) {
  const contactEmail = useAppConfig()?.contactEmail;

  return (
    <ListRow
      leading={<IconTile icon="mail-outline" tone="accent" />}
      title={title}
      subtitle={contactEmail ? `Write to ${contactEmail}` : "Ask whoever runs Crewslate for your business."}
      subtitleLineCount={3}
      onPress={contactEmail ? () => composeEmail(contactEmail) : undefined}
    />
  );
}
