import sharp from 'sharp';

/** A phone's photo folder, holding `photo` and `broken`, which is no picture. */
export async function testPhotos() {
  const create = {width: 8, height: 8, channels: 3, background: 'green'};
  const files = new Map([
    ['photo', await sharp({create}).jpeg().toBuffer()],
    ['broken', Buffer.from('not a picture')],
  ]);
  return {
    files,
    async upload(api, photoKey) {
      if (!files.has(photoKey)) return null;
      const form = new FormData();
      const photo = new Blob([files.get(photoKey)], {type: 'image/jpeg'});
      form.append('photo', photo, 'photo.jpg');
      return (await api.post('/media', form)).data.photoRef;
    },
    remove: async photoKey => void files.delete(photoKey),
  };
}
