let uploads = 0;

export const provider = {
  upload: jest.fn(async () => `upload-${++uploads}`),
  urlFor: jest.fn(async (key: string) => `https://photos.example.com/${key}`),
};
