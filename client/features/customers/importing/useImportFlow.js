import { useNavigation } from "expo-router";
import omit from "lodash/omit";
import { useRef, useState } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import { importCustomers, previewContactsImport, previewFileImport } from "@/api/customers";
import { isConnectionError, isPlanLimitError } from "@/api/errors";
import { confirmAction } from "@/components/overlays/dialog";
import { showErrorToast } from "@/components/overlays/toast";
import { listImportableContacts } from "@/domain/customers/deviceContacts";
import { isNameColumnMissing } from "@/domain/customers/importing/columns";
import { FILE_ERROR_MESSAGES, getFileSizeErrorCode } from "@/domain/customers/importing/fileErrors";
import { selectNewRows } from "@/domain/customers/importing/rows";
import { describeError } from "@/domain/errorMessages";
import { openPaywall } from "@/store/plan";
import { useRuntime } from "@/store/runtime";
import { useSyncedRequest } from "@/store/useSyncedRequest";

import { readWithPermission } from "../common/contactsAccess";

const INTERRUPTED_MESSAGE = "The connection dropped. Try again: nobody will be added twice.";
const DISCARD_DIALOG_OPTIONS = {
  title: "Discard this import?",
  message: "Nobody has been added yet, and your choices will be lost.",
  confirmLabel: "Discard",
  cancelLabel: "Keep going",
  isDestructive: true,
};

const INITIAL_STATE = {
  /** @type {"source" | "contacts" | "columns" | "review" | "importing" | "result"} */
  step: "source",
  isReading: false,
  hasChoices: false,
  errorMessage: null,
  file: null,
  contacts: null,
  selectedContactIds: new Set(),
  /** @type {import("@/api/schema").components["schemas"]["ImportPreview"] | null} */
  preview: null,
  selectedRowNumbers: new Set(),
  uploadedShare: 0,
};

function getPreviousStep({ step, contacts, preview }) {
  switch (step) {
    case "contacts":
      return "source";
    case "columns":
      return isNameColumnMissing(preview.columns) ? "source" : "review";
    case "review":
      return contacts ? "contacts" : "source";
    default:
      return null;
  }
}

/** The state of an import and its transitions. A failed request returns to its step with the owner's choices intact. */
export function useImportFlow() {
  const adapters = useAdapters();
  const navigation = useNavigation();
  const { requestSync } = useRuntime();
  const sendSyncedRequest = useSyncedRequest();
  const [state, setState] = useState(INITIAL_STATE);
  const previewRequestRef = useRef(null);
  const updateState = (changes) => setState((currentState) => ({ ...currentState, ...changes }));
  const previousStep = getPreviousStep(state);

  async function loadPreview(request, previousReview) {
    previewRequestRef.current = request;
    updateState({ isReading: true, errorMessage: null });
    const changes = await request.then(
      (preview) => ({
        step: isNameColumnMissing(preview.columns) ? "columns" : "review",
        preview,
        selectedRowNumbers: selectNewRows(preview.rows, previousReview),
      }),
      (error) => ({ errorMessage: describeError(error, FILE_ERROR_MESSAGES) }),
    );
    if (previewRequestRef.current === request) {
      updateState({ ...changes, isReading: false });
    }
  }

  /** Abandons a preview that is still loading. */
  function openStep(step) {
    previewRequestRef.current = null;
    updateState(step === "source" ? INITIAL_STATE : { step, isReading: false, errorMessage: null });
  }

  async function openPreviousStep() {
    const isDiscardingChoices = previousStep === "source" && state.hasChoices;
    if (!isDiscardingChoices || (await confirmAction(DISCARD_DIALOG_OPTIONS))) {
      openStep(previousStep);
    }
  }

  async function chooseFile() {
    const file = await adapters.filePicker
      .pickFile()
      .catch(() => showErrorToast("Couldn't open that file. Save it to this phone and try again."));
    if (!file) {
      return;
    }
    const errorCode = getFileSizeErrorCode(file.size);
    updateState({ file, errorMessage: errorCode && FILE_ERROR_MESSAGES[errorCode] });
    if (!errorCode) {
      await loadPreview(sendSyncedRequest(previewFileImport, file.part));
    }
  }

  async function openContacts() {
    const contacts = await readWithPermission(adapters.contacts, adapters.contacts.listContacts);
    if (contacts) {
      setState({ ...INITIAL_STATE, step: "contacts", contacts: listImportableContacts(contacts) });
    }
  }

  function previewContacts() {
    const contacts = state.contacts.filter(({ id }) => state.selectedContactIds.has(id));
    const payloads = contacts.map((contact) => omit(contact, "id"));
    return loadPreview(sendSyncedRequest(previewContactsImport, payloads));
  }

  function applyMapping(mapping) {
    updateState({ hasChoices: true });
    const previousReview = { rows: state.preview.rows, selectedRowNumbers: state.selectedRowNumbers };
    return loadPreview(sendSyncedRequest(previewFileImport, state.file.part, mapping), previousReview);
  }

  function listSelectedCustomers() {
    return state.preview.rows.filter((row) => state.selectedRowNumbers.has(row.rowNumber)).map((row) => row.customer);
  }

  async function startImport() {
    updateState({ step: "importing", errorMessage: null, uploadedShare: 0 });
    const recordProgress = ({ progress = 0 }) => updateState({ uploadedShare: progress });
    try {
      await sendSyncedRequest(importCustomers, listSelectedCustomers(), recordProgress);
      await requestSync();
      updateState({ step: "result" });
    } catch (error) {
      reportImportFailure(error);
    }
  }

  function reportImportFailure(error) {
    const errorMessage = isConnectionError(error) ? INTERRUPTED_MESSAGE : describeError(error, FILE_ERROR_MESSAGES);
    if (!navigation.isFocused()) {
      showErrorToast(`Your import didn't finish. ${errorMessage}`);
    } else if (isPlanLimitError(error)) {
      openPaywall("customers");
    }
    updateState({ step: "review", errorMessage: isPlanLimitError(error) ? null : errorMessage });
  }

  return {
    ...state,
    hasPreviousStep: previousStep !== null,
    openPreviousStep,
    openStep,
    chooseFile,
    openContacts,
    previewContacts,
    applyMapping,
    listSelectedCustomers,
    startImport,
    selectContacts: (selectedContactIds) =>
      updateState({ selectedContactIds, hasChoices: selectedContactIds.size > 0 }),
    selectRows: (selectedRowNumbers) => updateState({ selectedRowNumbers, hasChoices: true }),
  };
}

/** @typedef {ReturnType<typeof useImportFlow>} ImportFlow */
