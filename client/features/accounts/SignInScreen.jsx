import { router } from "expo-router";
import { useWindowDimensions, View } from "react-native";
import { object, string } from "yup";

import { logInUser } from "@/api/auth";
import { Banner } from "@/components/Banner";
import { BrandMark } from "@/components/BrandMark";
import { Button } from "@/components/Button";
import { Form } from "@/components/forms/Form";
import { FormContent } from "@/components/forms/FormContent";
import { PasswordField } from "@/components/forms/PasswordField";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { useForm } from "@/components/forms/useForm";
import { Screen } from "@/components/layout/Screen";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { useRuntime } from "@/store/runtime";
import { useSessionStore } from "@/store/sessionStore";

import { LoginField, loginSchema } from "./credentialFields";

const MAX_COMPACT_HEIGHT = 700;

const credentialsSchema = object({
  email: loginSchema,
  password: string().required("Enter your password."),
});

export function SignInScreen() {
  const { apiClient, startSession } = useRuntime();
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_HEIGHT;
  const linkVariant = isCompact ? "caption" : "body";
  const form = useForm({
    initialValues: { email: "", password: "" },
    schema: credentialsSchema,
    errorMessages: { invalid_credentials: "That login and password don't match. Check both and try again." },
    onSubmit: async (credentials) => startSession(await logInUser(apiClient, credentials)),
  });

  const openWithLogin = (pathname) => router.push({ pathname, params: { email: form.values.email.trim() } });

  return (
    <Form form={form}>
      <Screen>
        <FormContent>
          <View className={isCompact ? "pb-1 pt-4" : "pb-4 pt-14"}>
            <BrandMark />
            <Text variant="hero" role="heading" className="mt-5">
              Crewslate
            </Text>
            <Text variant="figure" weight="regular" color="textSecondary" className="mt-1">
              {"Customers, jobs and invoices.\nWith or without signal."}
            </Text>
          </View>
          {hasSessionExpired && (
            <Banner message="You were signed out. Sign in again, and any unsent changes will sync." />
          )}
          <LoginField />
          <PasswordField
            name="password"
            label="Password"
            placeholder="Your password"
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
          />
          <View className="-my-1.5 flex-row flex-wrap justify-between gap-x-4 px-0.5">
            <TextButton
              variant={linkVariant}
              label="Invited? Enter a code"
              onPress={() => openWithLogin("/enter-code")}
            />
            <TextButton
              variant={linkVariant}
              label="Forgot password?"
              onPress={() => openWithLogin("/forgot-password")}
            />
          </View>
          <SubmitButton label="Sign in" />
          <View className="grow justify-end gap-2.5 pt-6">
            <Text variant="caption" color="textMuted" className="text-center">
              New to Crewslate?
            </Text>
            <Button label="Set up your business" variant="secondary" onPress={() => router.push("/register")} />
          </View>
        </FormContent>
      </Screen>
    </Form>
  );
}
