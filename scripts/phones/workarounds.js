import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import path from 'node:path'

import { assertExists, filesUnder, readText, ROOT } from './project.js'

// For each file with a workaround: the library, and the lines of its source that make it necessary
// or make it work. If an upgrade changes one, read the new source, and then mend the workaround, its
// double in test/phone/ and this list.
const WORKAROUNDS = {
  'src/device/location.js': {
    '@react-native-community/geolocation': {
      'AndroidLocationManager.java': [
        'highAccuracy ? LocationManager.GPS_PROVIDER : LocationManager.NETWORK_PROVIDER;',
        '(SystemClock.currentTimeMillis() - location.getTime()) < locationOptions.maximumAge'
      ],
      'RNCGeolocation.mm': [
        'case kCLErrorLocationUnknown: default: jsError = RNCPositionError(RNCPositionErrorUnavailable, nil);'
      ]
    }
  },
  'src/device/locationAccess.android.js': {
    'react-native-permissions': {
      'RNPermissionsModuleImpl.kt': ['PERMISSION_GRANTED -> GRANTED else -> DENIED']
    }
  },
  'src/device/post.js': {
    'react-native-blob-util': {
      'ReactNativeBlobUtilBody.java': ['File.createTempFile("rnfb-form-tmp", "", outputDir);'],
      'ReactNativeBlobUtilReq.java': ['cType = cType.replace(";base64", "")'],
      'ReactNativeBlobUtilReqBuilder.mm': [
        '[cType stringByReplacingOccurrencesOfString:@";base64" withString:@""]'
      ]
    }
  },
  'src/device/photo/gallery.android.js': {
    'react-native-image-picker': {
      'ImagePickerModuleImpl.java': ['libraryIntent = new PickVisualMedia().createIntent(']
    }
  },
  'src/device/photo/render.js': {
    'react-native-nitro-image': {
      'HybridImage.kt': [
        'val rect = Rect(x.toInt(), y.toInt(), width.toInt(), height.toInt())',
        'val copy = bitmap.toMutable(true)',
        'val resizedBitmap = bitmap.scale(width.toInt(), height.toInt(), true)'
      ],
      'HybridImageFactory.kt': [
        'val bitmap = BitmapFactory.decodeByteArray(bytes, 0, bytes.size)',
        'if (enableAlpha) Bitmap.Config.ARGB_8888 else Bitmap.Config.RGB_565'
      ],
      'Bitmap+fromRawPixelData.kt': ['PixelFormat.RGBA to Swizzle(0,1,2,3,4)'],
      'NativeImage.swift': [
        'var width: Double { uiImage.size.width }',
        'let croppedUiImage = UIImage(cgImage: croppedCgImage)',
        'format.scale = 1 let renderer = UIGraphicsImageRenderer(size: targetSize, format: format)',
        'let targetRect = CGRect(origin: .zero, size: targetSize) uiImage.draw(in: targetRect)',
        'let rect = CGRect(x: x, y: y, width: width, height: height)'
      ],
      'HybridImageFactory.swift': ['guard let uiImage = UIImage(data: copiedData)'],
      'UIImage+fromRawPixelData.swift': ['case .rgba: self.init(rawValue: alphaLast | o32B)']
    }
  },
  'src/device/files.js': {
    'react-native-blob-util': {
      'ReactNativeBlobUtil.mm': [
        '[NSURL URLWithString:url] setResourceValue:[NSNumber numberWithBool:YES] forKey:NSURLIsExcludedFromBackupKey'
      ]
    }
  },
  'ios/Ulvekort/AppDelegate.swift': {
    'react-native-blob-util': {
      'ReactNativeBlobUtilRequest.mm': ['[NSURLSessionConfiguration defaultSessionConfiguration];']
    }
  },
  'src/device/map/MapCanvas.jsx': {
    'react-native-maps': {
      'OnRegionChangeEvent.java': ['LatLng center = bounds.getCenter();'],
      'AIRGoogleMap.mm': [
        'center = CLLocationCoordinate2DMake((bounds.southWest.latitude + bounds.northEast.latitude) / 2,'
      ],
      'MapView.java': ['savedFeatures = new ArrayList<>(features); features.clear();']
    },
    'react-native-screens': {
      'ScreenStack.kt': ['.forEach { wrapper -> transaction.remove(wrapper.fragment) }']
    }
  },
  'src/device/map/MapMarker.jsx': {
    'react-native-maps': {
      'MapMarker.java': [
        'if (!tracksViewChangesActive || updated == 0) { tracksViewChangesActive = false; return false; }',
        'public void redraw() { new Handler(Looper.getMainLooper()).post(new Runnable() { @Override public void run() { updateMarkerIcon();'
      ],
      'AIRGoogleMapMarker.m': [
        '[[[RCTBridge currentBridge] moduleForName:@"ImageLoader"] loadImageWithURLRequest:'
      ]
    }
  },
  'src/screens/MapTab/groupReports.js': {
    'react-native-maps': {
      'MapView.java': [
        'feature.removeFromMap(markerCollection); safeRemoveFeatureFromAttacherGroup(feature);',
        'annotation.addToMap(markerCollection); safeAddFeature(index, annotation);',
        'features.add(index, mapFeature);'
      ]
    }
  },
  'src/screens/MapTab/useSelection.js': {
    'react-native-maps': { 'AIRGoogleMap.mm': ['[self setSelectedMarker:marker]; return NO;'] }
  },
  'src/HomeTabs.jsx': {
    'react-native-pager-view': {
      'ComposePagerView.kt': ['DEFAULT_BEYOND_VIEWPORT_PAGE_COUNT = 1']
    }
  }
}

const inOneLine = text => text.replace(/\s+/g, ' ')

function readSources(library, name) {
  const folders = ['android', 'ios', 'apple'].map(folder =>
    path.join(ROOT, 'node_modules', library, folder)
  )
  return folders
    .filter(existsSync)
    .flatMap(filesUnder)
    .filter(file => path.basename(file) === name)
    .map(file => inOneLine(readText(file)))
}

export function checkWorkarounds() {
  const changes = []
  let count = 0
  for (const [workaround, libraries] of Object.entries(WORKAROUNDS)) {
    assertExists(ROOT, workaround)
    for (const [library, files] of Object.entries(libraries)) {
      for (const [name, lines] of Object.entries(files)) {
        const sources = readSources(library, name)
        const missing = lines.filter(line => !sources.some(source => source.includes(line)))
        changes.push(...missing.map(line => `${workaround} relies on ${library}, ${name}: ${line}`))
        count += lines.length
      }
    }
  }
  assert.ok(changes.length === 0, `These lines have changed:\n${changes.join('\n')}`)
  return `${count} places`
}
