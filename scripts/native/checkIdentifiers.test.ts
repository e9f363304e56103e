import { checkIdentifiers } from './checkIdentifiers.ts';
import { GRADLE, INFO_PLIST, KOTLIN, PBXPROJ, replace, testCheck } from './testing/testCheck.ts';

testCheck(checkIdentifiers, [
  ['another id on Android', replace(GRADLE, 'applicationId "com', 'applicationId "org'), /app id differs/],
  ['an extension outside the app id', replace(PBXPROJ, /\.app\.share/g, '.share'), /app id differs/],
  ['an id changed for Debug alone', replace(PBXPROJ, '.app.share', '.app.other'), /in Debug and/],
  [
    'another Kotlin package',
    replace(`${KOTLIN}/ShareInbox.kt`, 'package com', 'package org'),
    /Kotlin package differs/,
  ],
  [
    'another App Group in an entitlement',
    replace('ios/ShareExtension/ShareExtension.entitlements', 'group.com', 'group.org'),
    /App Group differs/,
  ],
  [
    'another App Group in Swift',
    replace('ios/Shared/ShareInbox.swift', 'group.com', 'group.org'),
    /App Group differs/,
  ],
  ['another root component', replace('app.json', '"OutfitFinder"', '"Other"'), /root component differs/],
  ['another display name', replace(INFO_PLIST, '>Outfit Finder<', '>Other<'), /display name differs/],
  ['another entry file', replace('ios/.xcode.env', '=index.ts', '=index.js'), /entry file differs/],
  [
    'a version raised for the extension alone',
    replace(PBXPROJ, /SKIP_INSTALL/g, 'MARKETING_VERSION = 99; $&'),
    /MARKETING_VERSION differs/,
  ],
]);
