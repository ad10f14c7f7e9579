import { buildAppointment, buildStaffMember } from "@/test/factories";

import { rankTeam } from "./teamRanking";

const anna = buildStaffMember({ name: "Anna", score: 86, skills: ["installation"] });
const marek = buildStaffMember({ name: "Marek", score: 71, skills: ["installation"] });
const sara = buildStaffMember({ name: "Sara", score: 78, skills: ["garden"] });

function listFreeNames(options) {
  const { freeCandidates } = rankTeam({ staff: [sara, marek, anna], overlappingAppointments: [], ...options });
  return freeCandidates.map(({ member }) => member.name);
}

test("ranks by score", () => {
  expect(listFreeNames({ projectType: "repair" })).toEqual(["Anna", "Sara", "Marek"]);
});

test("a matching skill comes before a higher score", () => {
  expect(listFreeNames({ projectType: "installation" })).toEqual(["Anna", "Marek", "Sara"]);
});

test("equal scores are ordered by name", () => {
  expect(listFreeNames({ staff: [sara, { ...marek, score: 78 }] })).toEqual(["Marek", "Sara"]);
});

test.each([
  ["a higher score", [marek, anna], anna],
  ["a tie", [{ ...marek, score: 86 }, anna], undefined],
  ["no alternative", [anna], undefined],
])("finds the best match given %s", (_, staff, expectedMember) => {
  const { bestCandidate } = rankTeam({ staff, projectType: "installation", overlappingAppointments: [] });

  expect(bestCandidate?.member).toBe(expectedMember);
});

test("leaves out deactivated staff", () => {
  expect(listFreeNames({ staff: [{ ...anna, active: false }, sara] })).toEqual(["Sara"]);
});

test("lists a busy member separately, with the conflict", () => {
  const conflict = buildAppointment({ staffIds: [anna.id] });

  expect(rankTeam({ staff: [anna], overlappingAppointments: [conflict] })).toEqual({
    freeCandidates: [],
    busyCandidates: [{ member: anna, hasSkill: false, conflicts: [conflict] }],
  });
});
