// What ties an attachment to the handover record.

export const photosOfMark = (trip, mark) =>
  trip.attachments.filter((file) => mark.photoIds.includes(file.id));

export const isSignedFor = (trip, file) =>
  Object.values(trip.handover).some(({ signature }) =>
    signature?.facts.attachments.some(({ id }) => id === file.id),
  );
