import {createContext, useContext} from 'react';

/**
 * Everything that depends on the device. An entry point creates these and
 * passes them to `App`.
 *
 * @typedef {object} Services
 * @property {string} apiUrl Server address, without a trailing slash.
 * @property {SecureStorage} secureStorage
 * @property {() => Promise<import('expo-sqlite').SQLiteDatabase>} openDatabase
 *   Use only `execAsync`, `runAsync`, `getAllAsync` and `getFirstAsync`.
 * @property {NetworkService} network
 * @property {() => Promise<void>} loadFonts
 * @property {() => Promise<void>} hideSplash
 * @property {PushService} push
 * @property {BillingService} billing
 * @property {FileService} files
 * @property {ShareService} share
 * @property {PermissionService} permissions
 * @property {import('react').ComponentType<CameraViewProps>} CameraView
 * @property {import('react').ComponentType<PdfViewProps>} PdfView
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 */

/** @typedef {() => void} Unsubscribe */
/** @typedef {'granted' | 'denied' | 'undetermined'} PermissionState */

/**
 * A key has only letters, digits, `.`, `-` and `_`.
 *
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} NetworkService
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} onChange
 *   Reports the current state, then every change.
 */

/**
 * @typedef {object} PushMessage
 * @property {string} title
 * @property {string} body
 * @property {Record<string, string>} data
 * @property {boolean} isOpened True if the user tapped the notification, false
 *   if it arrived with the app in the foreground.
 *
 * @typedef {{token: string, platform: 'ios' | 'android'}} DeviceToken
 *
 * @typedef {object} PushService
 * @property {() => Promise<PermissionState>} permissionState
 * @property {() => Promise<PermissionState>} register Requests permission if it
 *   is undetermined. If granted, the token goes to the `onToken` listeners.
 * @property {(listener: (token: DeviceToken) => void) => Unsubscribe} onToken
 * @property {(listener: (message: PushMessage) => void) => Unsubscribe} onMessage
 *   The first listener also receives the tap that launched the app.
 */

/**
 * @typedef {object} Plan
 * @property {'professional' | 'consultancy'} id
 * @property {string} price Formatted by the store.
 * @property {string} period ISO 8601 duration.
 * @property {string | null} trialPeriod Null if the buyer has no trial to use.
 *
 * @typedef {object} Purchase
 * @property {'app_store' | 'google_play'} store
 * @property {string} receipt Proof that the server verifies with the store.
 * @property {() => Promise<void>} finish Call after the server has answered.
 *
 * @typedef {{status: 'purchased', purchase: Purchase}
 *   | {status: 'cancelled' | 'pending'}} PurchaseResult
 *
 * @typedef {object} BillingService
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(planId: string, buyerId: string) => Promise<PurchaseResult>} purchase
 * @property {() => Promise<Purchase[]>} restore
 * @property {(listener: (purchase: Purchase) => void) => Unsubscribe} onEntitlementChange
 *   Reports unfinished purchases, and those completed outside `purchase`.
 * @property {'app_store' | 'google_play'} store
 */

/**
 * @typedef {object} LocalFile
 * @property {string} uri Accepted by `Image` and `PdfView`.
 * @property {string} name
 * @property {string} mimeType
 * @property {number} sizeBytes
 *
 * @typedef {object} TransferRequest
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {(fraction: number) => void} [onProgress]
 *
 * @typedef {object} TransferResponse
 * @property {number} status
 * @property {string} [body] Absent from a successful download.
 * @property {LocalFile} [file] Present in a successful download.
 */

/**
 * A transfer rejects only on a network failure. API modules transfer files
 * through `api/fileTransfer`, which adds authentication.
 *
 * @typedef {object} FileService
 * @property {(options: {mimeTypes: string[]}) => Promise<LocalFile | null>} pick
 *   Resolves to null on cancel. The file survives restarts until `delete`.
 * @property {(request: TransferRequest & {file: LocalFile, fields: Record<string, string>})
 *   => Promise<TransferResponse>} upload Multipart POST; the file part is `file`.
 * @property {(request: TransferRequest & {method: string, body?: string, fileName: string})
 *   => Promise<TransferResponse>} download
 * @property {(file: LocalFile) => Promise<void>} open Opens the file in another
 *   app, or in the share sheet if none supports it.
 * @property {(file: LocalFile) => Promise<boolean>} save Offers a copy in the
 *   system's save dialog. Resolves to false on cancel.
 * @property {(file: LocalFile) => Promise<void>} delete Ignores a missing file.
 * @property {(files: LocalFile[]) => Promise<void>} retainUploads Deletes every
 *   other picked file and photo. Call only while no form is open.
 * @property {() => Promise<void>} clearDownloads
 */

/**
 * Both functions also resolve when the user dismisses the share sheet.
 *
 * @typedef {object} ShareService
 * @property {(content: {title: string, message: string}) => Promise<void>} shareText
 * @property {(file: LocalFile) => Promise<void>} shareFile
 */

/**
 * @typedef {object} PermissionService
 * @property {() => Promise<PermissionState>} getCameraState
 * @property {() => Promise<PermissionState>} requestCamera
 * @property {() => Promise<void>} openSettings
 */

/**
 * The viewfinder only: the screen draws the shutter button.
 *
 * @typedef {object} CameraViewProps
 * @property {import('react').Ref<{takePhoto: () => Promise<LocalFile>}>} ref
 *   The photo is a JPEG that survives restarts until `files.delete`.
 * @property {(error: Error) => void} onError
 * @property {import('react-native').ViewStyle} [style]
 */

/**
 * @typedef {object} PdfViewProps
 * @property {string} uri Of a `LocalFile`.
 * @property {number} [page] Page to scroll to, from 1.
 * @property {(pageCount: number) => void} [onLoad]
 * @property {(page: number, pageCount: number) => void} [onPageChange]
 * @property {(error: Error) => void} [onError]
 * @property {import('react-native').ViewStyle} [style]
 */

/**
 * A modal that selects a day. Dates are in the device's time zone.
 *
 * @typedef {Pick<import('react-native-date-picker').DatePickerProps,
 *   'open' | 'date' | 'minimumDate' | 'maximumDate' | 'title' | 'confirmText'
 *   | 'cancelText' | 'locale' | 'onConfirm' | 'onCancel'>} DatePickerProps
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
