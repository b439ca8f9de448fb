import type * as english from '../en/scan';

export const scan: typeof english.scan = {
  takePhoto: '拍照',
  chooseFromLibrary: '从相册选择',
  enterManually: '手动输入',
  torchOn: '打开手电筒',
  torchOff: '关闭手电筒',
  hint: '请将整张小票放入框内',
  nextPartHint: '请与上一张照片重叠几行',
  captureFailed: '拍照失败，请重试。',
  pickFailed: '无法打开这张照片，请换一张。',
  allowCamera: '允许使用相机',
  useCamera: '使用相机',
  cameraDeniedTitle: '未开启相机权限',
  cameraDeniedMessage: 'Tillday 只用相机拍摄小票。请在手机设置中开启权限，或选择已有的照片。',
  libraryDeniedTitle: '未开启相册权限',
  libraryDeniedMessage: 'Tillday 只能看到你选中的照片。请在手机设置中开启权限，然后重试。',
  processingTitle: '正在识别小票',
  processingMessage: '识别在手机上完成，不会上传任何内容。',
  unreadableTitle: '无法识别这张小票',
  unreadableMessage: '请在光线充足处铺平小票，并让它占满画面，也可以手动输入。',
};
