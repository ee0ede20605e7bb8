import type { files as english } from '../en/files';

export const files: typeof english = {
  export: '导出',
  share: '分享',
  offline: '下载需要网络连接。',
  noViewer: '手机上没有可以打开此类文件的应用。',
  openFailed: '无法打开文件，请重试。',
  viewImage: '查看 {{name}}',
  imageFailed: '图片加载失败，点按重试。',
  errors: {
    FILE_TYPE_UNSUPPORTED: '请使用图片、PDF 或 Word、Excel、PowerPoint 文件。',
    FILE_NOT_ATTACHABLE: '有附件已过期，请移除后重新添加。',
  },
};
