import { useState } from 'react';
import { useServices } from '../../../context/SessionContext';
import type { HeightUnit } from '../../../domain/height';
import { convertHeight, parseHeight } from '../../../domain/height';
import { ADULT_AGE, parseAge } from '../../../domain/party';
import { useSetting, useUpdateSettings } from '../../../hooks/useSettings';
import { useFormatters } from '../../../i18n/useFormatters';

/** One person's fields as typed, with their parsed values. A value is null if its text is invalid. */
export interface MemberDraft {
  id: string;
  ageText: string;
  age: number | null;
  /** Follows the last valid age, so that the height field stays while the age is retyped. */
  isChild: boolean;
  heightText: string;
  heightCm: number | null;
}

export interface PartyDraft {
  members: MemberDraft[];
  isValid: boolean;
  addMember: (age: number) => void;
  removeMember: (id: string) => void;
  setAgeText: (id: string, ageText: string) => void;
  setHeightText: (id: string, heightText: string) => void;
  setHeightUnit: (unit: HeightUnit) => void;
}

export function isHeightInvalid({ isChild, heightText, heightCm }: MemberDraft): boolean {
  return isChild && heightText.trim() !== '' && heightCm === null;
}

function hasValidFields(member: MemberDraft): member is MemberDraft & { age: number } {
  return member.age !== null && !isHeightInvalid(member);
}

/** Holds the party editor's fields, and stores the party whenever all of them are valid. */
export function usePartyDraft(): PartyDraft {
  const { createId } = useServices();
  const { formatNumber } = useFormatters();
  const updateSettings = useUpdateSettings();
  const partyAges = useSetting('partyAges');
  const partyHeightsCm = useSetting('partyHeightsCm');
  const heightUnit = useSetting('heightUnit');
  const [members, setMembers] = useState(() =>
    partyAges.map((age, index) => createMember(age, partyHeightsCm[index] ?? null)),
  );

  function createMember(age: number, heightCm: number | null): MemberDraft {
    const heightText = heightCm === null ? '' : formatNumber(convertHeight(heightCm, heightUnit));
    const isChild = age < ADULT_AGE;
    return { id: createId(), ageText: String(age), age, isChild, heightText, heightCm };
  }

  function replaceMembers(nextMembers: MemberDraft[]): void {
    setMembers(nextMembers);
    if (nextMembers.every(hasValidFields)) {
      void updateSettings({
        partyAges: nextMembers.map(({ age }) => age),
        partyHeightsCm: nextMembers.map(({ isChild, heightCm }) => (isChild ? heightCm : null)),
      });
    }
  }

  function updateMember(id: string, changes: Partial<MemberDraft>): void {
    replaceMembers(members.map(member => (member.id === id ? { ...member, ...changes } : member)));
  }

  return {
    members,
    isValid: members.every(hasValidFields),
    addMember: age => replaceMembers([...members, createMember(age, null)]),
    removeMember: id => replaceMembers(members.filter(member => member.id !== id)),
    setAgeText: (id, ageText) => {
      const age = parseAge(ageText);
      updateMember(id, { ageText, age, ...(age !== null && { isChild: age < ADULT_AGE }) });
    },
    setHeightText: (id, heightText) =>
      updateMember(id, { heightText, heightCm: parseHeight(heightText, heightUnit) }),
    setHeightUnit: unit => {
      void updateSettings({ heightUnit: unit });
      // Only the text is converted, so switching units never changes a stored height. Invalid text
      // is parsed again, since it may have been typed in the new unit.
      replaceMembers(
        members.map(member =>
          member.heightCm === null
            ? { ...member, heightCm: parseHeight(member.heightText, unit) }
            : { ...member, heightText: formatNumber(convertHeight(member.heightCm, unit)) },
        ),
      );
    },
  };
}
