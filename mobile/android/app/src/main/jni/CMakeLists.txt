cmake_minimum_required(VERSION 3.13)

project(appmodules)

include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

# A .cpp file in this directory would replace React Native's default OnLoad.cpp.
target_sources(${CMAKE_PROJECT_NAME} PRIVATE ../cpp/HermesTimeZone.cpp)

# The order of IHermes's virtual methods differs between Hermes versions, so the header must be the
# one that is packaged with the Hermes binary.
find_package(hermes-engine REQUIRED CONFIG)
target_link_libraries(${CMAKE_PROJECT_NAME} hermes-engine::hermesvm)
