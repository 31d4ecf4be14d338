<!-- 288 dp is the splash screen's icon size. The mark is scaled into the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.85" android:scaleY="0.85">
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.35" android:pathData="M35.5,26.38h8a2,2 0 0 1 2,2v12.75a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-12.75a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.35" android:pathData="M50,26.38h8a2,2 0 0 1 2,2v12.75a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-12.75a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.35" android:pathData="M64.5,26.38h8a2,2 0 0 1 2,2v12.75a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-12.75a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.35" android:pathData="M35.5,45.62h8a2,2 0 0 1 2,2v12.75a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-12.75a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.35" android:pathData="M64.5,45.62h8a2,2 0 0 1 2,2v12.75a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-12.75a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.35" android:pathData="M35.5,64.88h8a2,2 0 0 1 2,2v12.75a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-12.75a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.35" android:pathData="M50,64.88h8a2,2 0 0 1 2,2v12.75a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-12.75a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.35" android:pathData="M64.5,64.88h8a2,2 0 0 1 2,2v12.75a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-12.75a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:pathData="M50,45.62h8a2,2 0 0 1 2,2v12.75a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-12.75a2,2 0 0 1 2,-2z" />
    </group>
</vector>
