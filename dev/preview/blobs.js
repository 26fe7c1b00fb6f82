// In the browser a file is a blob, and its uri carries its name as the fragment.

export const uriOf = (blob, name) => `${URL.createObjectURL(blob)}#${encodeURIComponent(name)}`;

export const nameOf = (uri) => decodeURIComponent(new URL(uri).hash.slice(1));

export const blobAt = async (uri) => (await fetch(uri)).blob();
