import { isUniqueText } from "../random";

/** Whatever the app reported as saved has reached the server, or is on the Sync screen, or the user dismissed it there. */
export function checkNothingLost({ name, state, savedMutations, resolvedMutations }, model) {
  const losses = savedMutations.flatMap((mutation) => {
    const reportedMutation = state.mutations.find(({ id }) => id === mutation.id) ?? resolvedMutations.get(mutation.id);
    const winningValues = model.winningValuesByMutationId.get(mutation.id);
    if (!winningValues) {
      return reportedMutation || isObsolete(mutation, model) ? [] : `${mutation.id} was dropped`;
    }
    const lostFields = Object.keys(winningValues).filter((field) => isUniqueText(mutation.payload[field]));
    return lostFields.flatMap((field) => {
      if (mutation.shownRecord?.[field] === winningValues[field]) {
        return `${field} of ${mutation.id} lost to the value that it was typed over`;
      }
      const isAccountedFor = reportedMutation?.payload[field] || isEditedAgain(mutation, field, savedMutations);
      return isAccountedFor ? [] : `${field} of ${mutation.id} was superseded without a report`;
    });
  });

  expect({ [name]: { losses } }).toEqual({ [name]: { losses: [] } });
}

/** A deletion or a read marker has nothing left to do once its record is gone. */
function isObsolete({ id, type, isDiscardable }, { exchanges }) {
  const statuses = exchanges.filter(({ mutationId }) => mutationId === id).map(({ status }) => status);
  // A staff member gets 404 for an appointment that was reassigned. For a deletion, 404 means it overtook the create.
  return (type === "delete" || isDiscardable) && (statuses.includes(410) || (isDiscardable && statuses.includes(404)));
}

function isEditedAgain(mutation, field, savedMutations) {
  return savedMutations
    .slice(savedMutations.indexOf(mutation) + 1)
    .some(({ recordId, payload }) => recordId === mutation.recordId && payload?.[field]);
}
