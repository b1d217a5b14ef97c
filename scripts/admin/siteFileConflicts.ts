import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { hashPin } from '../../functions/src/shared/hashes';
import type { SiteFile } from './siteFile';
import type { StoredSite } from './storedSite';

const COLLECTION_NAMES = ['zones', 'locations', 'staff'] as const;
type CollectionName = (typeof COLLECTION_NAMES)[number];

/** A value and its path in the site file, such as `staff[2].id`. */
interface Field {
  path: string;
  value: string;
}

function getIdFields(path: string, items: { id: string }[]): Field[] {
  return items.map((item, index) => ({ path: `${path}[${index}].id`, value: item.id }));
}

/** The messages omit the value, because it can be a PIN. */
function findDuplicates(fields: Field[]): string[] {
  const firstPathByValue = new Map<string, string>();
  const problems: string[] = [];
  for (const { path, value } of fields) {
    const firstPath = firstPathByValue.get(value);
    if (firstPath) {
      problems.push(`${path}: duplicates ${firstPath}`);
    } else {
      firstPathByValue.set(value, path);
    }
  }
  return problems;
}

/** A removed staff member still knows their PIN, and would sign in as its next owner. */
function findReusedPins(pinHashFields: Field[], omittedStaff: DocumentSnapshot[]): string[] {
  return pinHashFields.flatMap(({ path, value }) => {
    const owner = omittedStaff.find((member) => member.get('pinHash') === value);
    return owner
      ? [`${path}: duplicates the PIN of stored staff member "${owner.id}", whom the file omits`]
      : [];
  });
}

/** Document ids are global, so writing an id of another site would overwrite its document. */
async function findForeignIds(
  firestore: Firestore,
  collectionName: CollectionName,
  idFields: Field[],
  storedSite: StoredSite,
): Promise<string[]> {
  const ownIds = new Set(storedSite[collectionName].map((document) => document.id));
  const newIdFields = idFields.filter(({ value }) => !ownIds.has(value));
  if (newIdFields.length === 0) {
    return [];
  }
  const documents = await firestore.getAll(
    ...newIdFields.map(({ value }) => firestore.collection(collectionName).doc(value)),
  );
  return newIdFields
    .filter((_field, index) => documents[index]?.exists)
    .map(({ path, value }) => `${path}: "${value}" belongs to another site`);
}

/** Returns the stored documents whose ids are not among `fileItems`. */
export function findOmittedDocuments(
  documents: DocumentSnapshot[],
  fileItems: { id: string }[],
): DocumentSnapshot[] {
  const fileIds = new Set(fileItems.map((item) => item.id));
  return documents.filter((document) => !fileIds.has(document.id));
}

/** Returns a message for each id or PIN that is not unique, in the file or in the database. */
export async function findConflicts(
  firestore: Firestore,
  siteFile: SiteFile,
  storedSite: StoredSite,
  pinPepper: string,
): Promise<string[]> {
  const idFields: Record<CollectionName, Field[]> = {
    zones: getIdFields('zones', siteFile.zones),
    locations: siteFile.zones.flatMap((zone, index) =>
      getIdFields(`zones[${index}].locations`, zone.locations),
    ),
    staff: getIdFields('staff', siteFile.staff),
  };
  const pinHashFields = siteFile.staff.map((member, index) => ({
    path: `staff[${index}].pin`,
    value: hashPin(pinPepper, siteFile.id, member.pin),
  }));
  const foreignIdProblems = await Promise.all(
    COLLECTION_NAMES.map((name) => findForeignIds(firestore, name, idFields[name], storedSite)),
  );
  return [
    ...COLLECTION_NAMES.flatMap((name) => findDuplicates(idFields[name])),
    ...foreignIdProblems.flat(),
    ...findDuplicates(pinHashFields),
    ...findReusedPins(pinHashFields, findOmittedDocuments(storedSite.staff, siteFile.staff)),
  ];
}
