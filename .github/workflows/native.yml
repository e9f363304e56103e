# Compiles both apps without the owner's keys, so that a push shows any compiler error.
name: Native builds

on:
  workflow_dispatch:
  push:
    paths:
      - .github/workflows/native.yml
      - android/**
      - ios/**
      - patches/**
      - src/utils/device/NativeOutfitFiles.ts
      - Gemfile
      - package-lock.json

permissions:
  contents: read

concurrency:
  group: native-${{ github.ref }}
  cancel-in-progress: true

jobs:
  ios:
    runs-on: macos-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm run setup
      - run: bundle exec pod install
        working-directory: ios
      - name: Build the app and its share extension, unsigned
        working-directory: ios
        run: >-
          xcodebuild build -quiet -workspace OutfitFinder.xcworkspace -scheme OutfitFinder
          -configuration Release -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO

  android:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - run: npm run setup
      # A release build insists on the upload key. The debug build compiles the same code.
      - name: Build the app for one architecture
        working-directory: android
        run: ./gradlew assembleDebug -PreactNativeArchitectures=arm64-v8a
