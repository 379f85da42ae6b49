import { File } from 'expo-file-system'
import { writeToCache } from '../chooser'

export const SaveFormat = { JPEG: 'jpeg' }

export const ImageManipulator = {
  manipulate(uri) {
    const image = host.sharp(new File(uri).path).rotate()
    const context = {
      resize({ width, height }) {
        image.resize(width, height)
        return context
      },
      async renderAsync() {
        const { data, info } = await image.clone().jpeg().toBuffer({ resolveWithObject: true })
        const saveAsync = async () => ({ uri: writeToCache('ImageManipulator', data) })
        return { width: info.width, height: info.height, saveAsync, release() {} }
      },
      release() {},
    }
    return context
  },
}
