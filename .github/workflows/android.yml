name: Android

on:
  push:
    branches: [main]
  workflow_dispatch:

permissions:
  contents: read

jobs:
  apk:
    name: ${{ matrix.name }} APK
    runs-on: ubuntu-latest
    timeout-minutes: 60
    strategy:
      fail-fast: false
      matrix:
        include:
          - name: release
            entry_file: index.ts
          - name: test
            entry_file: dev/index.ts
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci
      - run: npx expo prebuild --platform android --no-install
      - run: >-
          ./gradlew :app:assembleRelease
          -PreactNativeArchitectures=arm64-v8a,armeabi-v7a
          -Dorg.gradle.jvmargs='-Xmx4g -XX:MaxMetaspaceSize=1g'
        working-directory: android
        env:
          ENTRY_FILE: ${{ matrix.entry_file }}
          NODE_ENV: production
      - uses: actions/upload-artifact@v4
        with:
          name: azrar-${{ matrix.name }}
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error
